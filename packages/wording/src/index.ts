export * from './arrival';
export * as words from './catalogue';
export * from './formats';
export * from './live-view';
export * from './notice';
