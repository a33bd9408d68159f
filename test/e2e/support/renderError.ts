export const RENDER_ERROR = /Injected render error/;

/** Makes each component that formats a number throw. Resolves to a function that undoes it. */
export async function injectRenderError(page) {
  const originalDescriptor = await page.evaluateHandle(message => {
    const { prototype } = Intl.NumberFormat;
    const descriptor = Object.getOwnPropertyDescriptor(prototype, 'format');
    Object.defineProperty(prototype, 'format', {
      get() {
        throw new Error(message);
      },
    });
    return descriptor;
  }, RENDER_ERROR.source);

  return () =>
    originalDescriptor.evaluate(descriptor => {
      Object.defineProperty(Intl.NumberFormat.prototype, 'format', descriptor);
    });
}
