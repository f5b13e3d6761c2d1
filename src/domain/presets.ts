/** The values that a form offers as chips. Any other value in range is entered as a custom one. */
export const COMMON_VOLTAGES = [120, 208, 240, 277, 347, 480] as const;
export const COMMON_COLOR_TEMPS = [3000, 3500, 4100, 5000] as const;
