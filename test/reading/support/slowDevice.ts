/** Makes every time slice expire, whatever the speed of the machine. */
export function simulateSlowDevice() {
  let time = 0;
  return jest.spyOn(performance, 'now').mockImplementation(() => (time += 100));
}
