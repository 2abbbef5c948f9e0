export * from './installation';
export * from './accounts';
export * from './catalogue';
export * from './cart';
