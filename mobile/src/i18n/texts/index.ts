export { common } from './common';
export { device } from './device';
export { journey } from './journey';
export { plan } from './plan';
export { time } from './time';
