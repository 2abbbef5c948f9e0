export * from './installation';
export * from './accounts';
