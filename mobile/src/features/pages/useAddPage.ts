import { useCreatePageMutation } from './pagesApi';
import type { PageLocation } from './pagesRepository';

/** Returns a function that creates an empty page at `location` and opens it. */
export function useAddPage(
  location: PageLocation,
  onOpenPage: (pageId: string) => void,
): () => void {
  const [createPage, creation] = useCreatePageMutation();
  return () => {
    if (creation.isLoading) return;
    void createPage(location).then(({ data: pageId }) => {
      if (pageId !== undefined) onOpenPage(pageId);
    });
  };
}
