declare const pathAliases: Record<string, string>;
export default pathAliases;
