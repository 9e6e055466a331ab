import { toDialString } from '@/domain/emergency/forms';
import type { Contact } from '@/domain/emergency/records';
import { buildMarkup, type Markup } from '@/utils/markup';

export function renderContact({ name, relationship, phoneNumber }: Contact): Markup {
  return buildMarkup`<p class="item">${[name, relationship].filter(Boolean).join(', ')}
    <a href="tel:${toDialString(phoneNumber)}"><b>${phoneNumber}</b></a></p>`;
}
