import type { AuthorizedClient } from '@/api/authorizedClient';
import type { Schemas } from '@/api/client';
import { AppError } from '@/api/errors';
import { encodeBase64 } from '@/crypto/encoding';
import type { Report } from '@/domain/community/members';
import type { ReactionKind } from '@/domain/community/posts';
import type { QueuedPost } from '@/storage/postQueue';

import type { AccountCore } from '../session/accountCore';

export type Post = Schemas['PostView'];
export type PostPage = Schemas['PostPage'];
export type PostImage = Schemas['ImageView'];
export type ImageSize = 'thumbnail' | 'full';

const IMAGE_TIMEOUT_MS = 90_000;

export interface WallClient {
  fetchFeedPage(options?: { cursor?: number; questionsOnly?: boolean }): Promise<PostPage>;
  fetchPost(id: string): Promise<Post>;
  fetchReplyPage(id: string, cursor?: number): Promise<PostPage>;
  /** Returns a data URI, so that a token refresh applies and no picture is cached on disk. */
  fetchImageUri(id: string, size: ImageSize): Promise<string>;
  setReaction(id: string, kind: ReactionKind, isOwn: boolean): Promise<void>;
  reportPost(id: string, report: Report): Promise<void>;
  deletePost(id: string): Promise<void>;
}

/** The wall's requests as the profile `profileId`. An `id` may be a reply's too. */
export function createWallClient(api: AuthorizedClient, profileId: string): WallClient {
  const query = { profileId };
  return {
    fetchFeedPage: (options) =>
      api.sendRequest((client) =>
        client.GET('/posts', { params: { query: { profileId, ...options } } }),
      ),
    fetchPost: (id) =>
      api.sendRequest((client) => client.GET('/posts/{id}', { params: { path: { id }, query } })),
    fetchReplyPage: (id, cursor) =>
      api.sendRequest((client) =>
        client.GET('/posts/{id}/replies', {
          params: { path: { id }, query: { profileId, cursor } },
        }),
      ),
    async fetchImageUri(id, size) {
      const params = { path: { id }, query: { profileId, size } };
      const jpeg = await api.sendRequest(
        (client) => client.GET('/images/{id}', { params, parseAs: 'arrayBuffer' }),
        { timeoutMs: IMAGE_TIMEOUT_MS },
      );
      return `data:image/jpeg;base64,${encodeBase64(new Uint8Array(jpeg))}`;
    },
    async setReaction(id, kind, isOwn) {
      const params = { path: { id, kind }, query };
      await api.sendRequest((client) =>
        isOwn
          ? client.PUT('/posts/{id}/reactions/{kind}', { params })
          : client.DELETE('/posts/{id}/reactions/{kind}', { params }),
      );
    },
    async reportPost(id, body) {
      const params = { path: { id }, query };
      await api.sendRequest((client) => client.POST('/posts/{id}/report', { params, body }));
    },
    async deletePost(id) {
      const params = { path: { id }, query };
      await api.sendRequest((client) => client.DELETE('/posts/{id}', { params }));
    },
  };
}

async function uploadPhoto(
  { api, adapters }: AccountCore,
  profileId: string,
  { name, imageId }: QueuedPost['photos'][number],
): Promise<void> {
  const file = await adapters.photos.openPhoto(name);
  if (!file) throw new AppError('invalid_image');
  const form = new FormData();
  form.append('file', file);
  await api.sendRequest(
    (client) =>
      client.PUT('/images/{id}', {
        params: { path: { id: imageId }, query: { profileId } },
        // The generated type of a binary field is string, so the serializer supplies the file.
        body: { file: name },
        bodySerializer: () => form,
      }),
    { timeoutMs: IMAGE_TIMEOUT_MS },
  );
}

/** Uploads the photos and then the post or reply. Every request is safe to repeat. */
export async function sendQueuedPost(core: AccountCore, post: QueuedPost): Promise<Post> {
  const { id, profileId, parentId, text, isQuestion, photos } = post;
  const query = { profileId };
  if (parentId) {
    const params = { path: { id: parentId }, query };
    return core.api.sendRequest((client) =>
      client.POST('/posts/{id}/replies', { params, body: { id, text } }),
    );
  }
  for (const photo of photos) await uploadPhoto(core, profileId, photo);
  const body = { id, text, isQuestion, imageIds: photos.map((photo) => photo.imageId) };
  return core.api.sendRequest((client) => client.POST('/posts', { params: { query }, body }));
}
