// The API gives a device's size in KiB, and every file system figure in kB.
export const KIBIBYTE = 1024;
export const KILOBYTE = 1000;
export const MEBIBYTE = 1024 * KIBIBYTE;

export function scaleAmount(amount: number | null | undefined, factor: number): number | null {
  return amount === null || amount === undefined ? null : amount * factor;
}
