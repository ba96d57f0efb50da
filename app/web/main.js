import './withoutEval.js';
import { AppRegistry } from 'react-native';
import '../index.js';

AppRegistry.runApplication('EmployeeWorkflow', { rootTag: document.getElementById('root') });
