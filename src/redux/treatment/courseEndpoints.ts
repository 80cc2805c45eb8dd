import { listAllCourses } from '../../api/treatment/course/courseRepository';
import { type CourseDetail, loadCourseDetail } from '../../api/treatment/course/loadCourseDetail';
import { loadTaperStatus, type TaperStatus } from '../../api/treatment/course/loadTaperStatus';
import { loadUnrecordedDays } from '../../api/treatment/course/loadUnrecordedDays';
import { saveCourse, saveTaperPlan, type TaperPlanUpdate } from '../../api/treatment/course/saveCourse';
import type { LocalDate } from '../../utils/date/types';
import type { TreatmentCourse } from '../../utils/treatment/course/types';
import type { UnrecordedDay } from '../../utils/treatment/taper/unrecordedDays';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const courseApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listCourses: build.query<TreatmentCourse[], void>(defineQuery(({ database }) => listAllCourses(database))),
    getCourseDetail: build.query<CourseDetail | null, string>(
      defineQuery(({ database }, courseId) => loadCourseDetail(database, courseId)),
    ),
    getTaperStatus: build.query<TaperStatus | null, LocalDate>(
      defineQuery(({ database }, today) => database.runExclusive(executor => loadTaperStatus(executor, today))),
    ),
    listUnrecordedDays: build.query<UnrecordedDay[], { courseId: string; today: LocalDate }>(
      defineQuery(({ database }, { courseId, today }) => loadUnrecordedDays(database, courseId, today)),
    ),
    saveCourse: build.mutation<void, TreatmentCourse>(defineTransaction(saveCourse)),
    saveTaperPlan: build.mutation<void, TaperPlanUpdate>(defineTransaction(saveTaperPlan)),
  }),
});

export const {
  useListCoursesQuery,
  useGetCourseDetailQuery,
  useGetTaperStatusQuery,
  useListUnrecordedDaysQuery,
  useSaveCourseMutation,
  useSaveTaperPlanMutation,
} = courseApi;
