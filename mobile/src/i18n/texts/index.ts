export { common } from './common';
export { journey } from './journey';
export { plan } from './plan';
