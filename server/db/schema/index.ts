export * from './accounts';
export * from './events';
export * from './fixes';
export * from './links';
export * from './operations';
export * from './tickets';
export * from './vests';
