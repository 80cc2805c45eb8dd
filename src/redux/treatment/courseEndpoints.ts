import { listAllCourses } from '../../api/treatment/course/courseRepository';
import { type CourseDetail, loadCourseDetail } from '../../api/treatment/course/loadCourseDetail';
import {
  keepCurrentPlan,
  type PlanChoice,
  saveCourse,
  saveTaperPlan,
  type TaperPlanUpdate,
} from '../../api/treatment/course/saveCourse';
import type { TreatmentCourse } from '../../utils/treatment/course/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const courseApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listCourses: build.query<TreatmentCourse[], void>(defineQuery(({ database }) => listAllCourses(database))),
    getCourseDetail: build.query<CourseDetail | null, string>(
      defineQuery(({ database }, courseId) => loadCourseDetail(database, courseId)),
    ),
    keepCurrentPlan: build.mutation<void, PlanChoice>(defineTransaction(keepCurrentPlan)),
    saveCourse: build.mutation<void, TreatmentCourse>(defineTransaction(saveCourse)),
    saveTaperPlan: build.mutation<void, TaperPlanUpdate>(defineTransaction(saveTaperPlan)),
  }),
});

export const {
  useListCoursesQuery,
  useGetCourseDetailQuery,
  useKeepCurrentPlanMutation,
  useSaveCourseMutation,
  useSaveTaperPlanMutation,
} = courseApi;
