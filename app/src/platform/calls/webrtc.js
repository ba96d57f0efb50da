export { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
