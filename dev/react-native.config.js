export { default } from '../mobile/react-native.config.js';
