// Rules that the server and its in-memory fake both follow. The phone imports none of them.
export * from './changes';
export * from './refusal';
export * from './requests';
export * from './stored';
export * from './write';
