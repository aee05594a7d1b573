/* The first import of index.js. Without `crypto` at its import, crypto-es would use Math.random. */
import 'react-native-get-random-values';
import structuredClone from '@ungap/structured-clone';

// The receipt printer encoder calls it.
global.structuredClone ??= structuredClone;
