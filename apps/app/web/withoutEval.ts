import * as z from 'zod';

// The content security policy forbids the `eval` that zod would otherwise try.
z.config({ jitless: true });
