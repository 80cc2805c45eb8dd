import type { TaperStep } from '../dose/types';

export interface CourseTaperStep extends TaperStep {
  courseId: string;
  courseName: string;
}
