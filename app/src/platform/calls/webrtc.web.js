export const { mediaDevices } = navigator;
export const { RTCPeerConnection } = window;
