// Hermes has no Web Crypto. Protecting a PDF needs its random values, which importing this file supplies.
import { getRandomValues } from 'expo-crypto';

const scope = globalThis as { crypto?: { getRandomValues?: unknown } };
(scope.crypto ??= {}).getRandomValues ??= getRandomValues;
