import * as z from 'zod';

// Zod would otherwise compile its schemas with `new Function`, which the page's policy forbids.
z.config({ jitless: true });
