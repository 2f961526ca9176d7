import { Platform } from 'react-native';
import * as z from 'zod';

// The server's policy forbids eval. Left alone, zod finds that out by trying,
// which a browser reports as an error. It decides when a schema is made, so
// index.ts imports this file first.
z.config({ jitless: Platform.OS === 'web' });
