// Practice needs no server, so a browser fetches this at the first request.
// Only transport.ts may import it, and only by import().
export { create } from 'axios';
