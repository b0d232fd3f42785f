import { use } from 'react';
import { Platform } from 'react-native';
import App from '../../App.jsx';
import { browserProps } from './browserProps.js';
import { phoneProps } from './phoneProps.js';

const props = Platform.OS === 'web' ? browserProps() : phoneProps();

export default function DevApp() {
  return <App {...use(props)} />;
}
