export { registerApp } from './bootstrap/registerApp';
