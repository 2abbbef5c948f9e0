// A phone's links pass through app/+native-intent.ts.
export {};
