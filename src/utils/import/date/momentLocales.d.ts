// Moment ships its locales without type declarations.
declare module 'moment/locale/*';
