/** Processor time used so far. Unlike the clock, it leaves out waits for a shared core. */
export function cpuMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}
