import { z } from 'zod'

// Otherwise zod compiles its checks with `new Function`, which the page's security policy forbids.
z.config({ jitless: true })
