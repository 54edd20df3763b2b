declare namespace NodeJS {
  interface ProcessEnv {
    [name: string]: string | undefined;
  }
}
