// Hermes has `findLast` and `findLastIndex`, which React Native's TypeScript configuration omits.
/// <reference lib="es2023.array" />
