export * from './numbers/decimal';
export * from './numbers/typed-number';
