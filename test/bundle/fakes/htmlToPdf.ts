import { createNativeError } from '../runtime/nativeBindings';
import type { OperatingSystem } from './OperatingSystem';

interface ConversionOptions {
  html: string;
  fileName: string;
  padding?: number;
  bgColor?: string;
}

/** The output file holds the HTML. The browser tests print real PDFs. */
export function createHtmlToPdfFake({ eventLoop, sandbox }: OperatingSystem) {
  const state = {
    conversions: [] as ConversionOptions[],
    /** On iOS, a failed load never settles, and a failed write resolves. */
    fault: null as 'load' | 'write' | null,
  };
  let isConverting = false;

  async function convert(options: ConversionOptions): Promise<object> {
    if (isConverting) throw createNativeError('CONVERSION_IN_PROGRESS');
    if (state.fault === 'load') return new Promise(() => undefined);
    state.conversions.push(options);
    isConverting = true;
    await eventLoop.waitForTimeout(200);
    isConverting = false;
    const filePath = `${sandbox.temporaryDirectory}/${options.fileName}.pdf`;
    return { filePath: state.fault === 'write' ? filePath : sandbox.writeFile(filePath, options.html) };
  }

  return Object.assign(state, { modules: { HtmlToPdf: { convert } } });
}
