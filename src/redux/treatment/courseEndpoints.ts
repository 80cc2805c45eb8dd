import { loadCourseDetail, type CourseDetail } from '../../api/treatment/course/loadCourseDetail';
import { loadTaperStatus, type TaperStatus } from '../../api/treatment/course/loadTaperStatus';
import { loadUnrecordedDays } from '../../api/treatment/course/loadUnrecordedDays';
import { saveCourse, saveTaperPlan, type TaperPlanUpdate } from '../../api/treatment/course/saveCourse';
import { courseRepository } from '../../api/treatment/course/courseRepository';
import type { TreatmentCourse } from '../../utils/treatment/course/types';
import type { LocalDate } from '../../utils/date/types';
import type { UnrecordedDay } from '../../utils/treatment/taper/unrecordedDays';
import { createQueryFn, createTransactionFn, journalApi } from '../journalApi';

const courseApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listCourses: build.query<TreatmentCourse[], void>({
      queryFn: createQueryFn(({ database }) =>
        courseRepository.selectRecords(database, 'ORDER BY start_date DESC, id DESC'),
      ),
      providesTags: ['Course'],
    }),
    getCourseDetail: build.query<CourseDetail | null, string>({
      queryFn: createQueryFn(({ database }, courseId) => loadCourseDetail(database, courseId)),
      providesTags: ['Course', 'Dose'],
    }),
    getTaperStatus: build.query<TaperStatus | null, LocalDate>({
      queryFn: createQueryFn(({ database }, today) =>
        database.runExclusive(executor => loadTaperStatus(executor, today)),
      ),
      providesTags: ['Course', 'Dose'],
    }),
    listUnrecordedDays: build.query<UnrecordedDay[], { courseId: string; today: LocalDate }>({
      queryFn: createQueryFn(({ database }, { courseId, today }) => loadUnrecordedDays(database, courseId, today)),
      providesTags: ['Course', 'Dose'],
    }),
    saveCourse: build.mutation<void, TreatmentCourse>({
      queryFn: createTransactionFn(saveCourse),
      invalidatesTags: ['Course'],
    }),
    saveTaperPlan: build.mutation<void, TaperPlanUpdate>({
      queryFn: createTransactionFn(saveTaperPlan),
      invalidatesTags: ['Course'],
    }),
    deleteCourse: build.mutation<void, string>({
      queryFn: createTransactionFn(courseRepository.deleteById),
      invalidatesTags: ['Course'],
    }),
  }),
});

export const {
  useListCoursesQuery,
  useGetCourseDetailQuery,
  useGetTaperStatusQuery,
  useListUnrecordedDaysQuery,
  useSaveCourseMutation,
  useSaveTaperPlanMutation,
  useDeleteCourseMutation,
} = courseApi;
