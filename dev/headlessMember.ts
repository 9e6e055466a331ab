import type { Profile } from '@/domain/profiles';
import type { PostDraft } from '@/services/community/postQueue';
import { createWallClient, type WallClient } from '@/services/community/posts';

import type { HeadlessPhone } from './headlessPhone';

/** A profile that has joined the community, acting through its phone's services. */
export class HeadlessMember<Phone extends HeadlessPhone = HeadlessPhone> {
  private constructor(
    readonly phone: Phone,
    readonly profile: Profile,
    readonly id: string,
  ) {}

  static async join<Phone extends HeadlessPhone>(
    phone: Phone,
    profile: Profile,
  ): Promise<HeadlessMember<Phone>> {
    const id = await phone.account.membership.joinCommunity(profile.id);
    return new HeadlessMember(phone, profile, id);
  }

  get wall(): WallClient {
    return createWallClient(this.phone.account.api, this.profile.id);
  }

  enqueuePost(text: string, draft: Partial<PostDraft> = {}): Promise<string> {
    return this.phone.account.postQueue.enqueuePost({ profileId: this.profile.id, text, ...draft });
  }

  /** Resolves with the id once the server has the post or reply. */
  async publishPost(text: string, draft: Partial<PostDraft> = {}): Promise<string> {
    const { postQueue } = this.phone.account;
    const id = await this.enqueuePost(text, draft);
    await postQueue.flush();
    const unsent = postQueue.posts.getValue().find((post) => post.id === id);
    if (unsent) throw new Error(`Post ${id} was not sent; failureCode is ${unsent.failureCode}`);
    return id;
  }
}
