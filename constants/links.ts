export const LINKS = [
  { name: 'lcwo', url: 'https://lcwo.net/' },
  { name: 'cwops', url: 'https://cwops.org/' },
  { name: 'ninja', url: 'https://morsecode.ninja/' },
  { name: 'morseRunner', url: 'http://www.dxatlas.com/' },
  {
    name: 'webMorseRunner',
    url: 'https://fritzsche.github.io/WebMorseRunner/',
  },
] as const;
