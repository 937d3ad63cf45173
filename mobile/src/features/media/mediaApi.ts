import { defineMutation, defineQuery, notebookApi } from '../../store/notebookApi';
import {
  findDownloadablePhoto,
  getFileSummary,
  listFailedUploads,
  requeueFailedUploads,
} from './mediaRepository';

export const {
  useFindDownloadablePhotoQuery,
  useGetFileSummaryQuery,
  useListFailedUploadsQuery,
  useRequeueFailedUploadsMutation,
} = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    findDownloadablePhoto: build.query(defineQuery(findDownloadablePhoto, ['attachment'])),
    getFileSummary: build.query(defineQuery(getFileSummary, ['attachment'])),
    listFailedUploads: build.query(defineQuery(listFailedUploads, ['tab', 'page', 'attachment'])),
    requeueFailedUploads: build.mutation(defineMutation(requeueFailedUploads)),
  }),
});
