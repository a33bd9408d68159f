import type { FastifyHelmetOptions } from '@fastify/helmet';

const YOUTUBE = 'https://www.youtube.com';

export function securityHeaders(publicUrl: string): FastifyHelmetOptions {
  const socketUrl = publicUrl.replace(/^http/, 'ws');
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'self'"],
        objectSrc: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
        scriptSrc: ["'self'", YOUTUBE],
        frameSrc: ["'self'", YOUTUBE, 'https://www.youtube-nocookie.com'],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A card is captured through data and blob addresses.
        imgSrc: ["'self'", 'data:', 'blob:', 'https://i.ytimg.com'],
        connectSrc: ["'self'", socketUrl, 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
      },
    },
    // YouTube refuses to play for a page that sends no origin.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
  };
}
