export * from './currencies';
export * from './dates';
export * from './fileSize';
export * from './locale';
export * from './money';
export * from './periods';
export * from './text';
export * from './typedNumber';
