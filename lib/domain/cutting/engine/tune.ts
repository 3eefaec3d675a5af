export const P = (name: string, value: number): number => Number(process.env[`P_${name}`] ?? value);
