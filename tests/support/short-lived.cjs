/** V8 spends seconds optimising PGlite's WebAssembly, which a test's process ends too soon to earn back. */
exports.SHORT_LIVED = '--wasm-tiering-budget=2000000000';
