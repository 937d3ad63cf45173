import { defineMutation, defineQuery, defineRowQuery, notebookApi } from '../../store/notebookApi';
import {
  listAttachments,
  listAttachmentsOfSamePage,
  renameAttachment,
} from './attachmentsRepository';

export const {
  useListAttachmentsQuery,
  useListAttachmentsOfSamePageQuery,
  useRenameAttachmentMutation,
} = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    listAttachments: build.query(defineQuery(listAttachments, ['tab', 'page', 'attachment'])),
    listAttachmentsOfSamePage: build.query(
      defineRowQuery(listAttachmentsOfSamePage, ['tab', 'page', 'attachment']),
    ),
    renameAttachment: build.mutation(defineMutation(renameAttachment)),
  }),
});
