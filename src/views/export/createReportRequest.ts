import type { ReportRequest } from '../../api/export/createExportFile';
import type { ReportOptions } from '../../utils/export/types';

export async function createReportRequest(options: ReportOptions): Promise<ReportRequest> {
  // It loads React's server renderer, which nothing else needs.
  return { type: 'pdf', ...options, chartRenderer: await import('../../component/chart/renderStaticChart') };
}
