import { listAllCourses } from '../../api/treatment/course/courseRepository';
import { type CourseDetail, loadCourseDetail } from '../../api/treatment/course/loadCourseDetail';
import { keepCurrentPlan, saveCourse, saveTaperPlan } from '../../api/treatment/course/saveCourse';
import type { TreatmentCourse } from '../../utils/treatment/course/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const courseApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listCourses: build.query<TreatmentCourse[], void>(defineQuery(({ database }) => listAllCourses(database))),
    getCourseDetail: build.query<CourseDetail | null, string>(
      defineQuery(({ database }, courseId) => loadCourseDetail(database, courseId)),
    ),
  }),
});

export const { useListCoursesQuery, useGetCourseDetailQuery } = courseApi;

export const keepCurrentPlanMutation = defineTransaction(keepCurrentPlan);
export const saveCourseMutation = defineTransaction(saveCourse);
export const saveTaperPlanMutation = defineTransaction(saveTaperPlan);
