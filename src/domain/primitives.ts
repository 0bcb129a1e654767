import { z } from 'zod';

export const MAX_QTY = 999;
export const MAX_SEAT_NUMBER = 99;
export const MAX_NOTE_LENGTH = 100;

/** The character set keeps an id usable as a URL path segment and as a record key. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w.:-]{0,127}$/);
export const timestampSchema = z.iso.datetime({ offset: true });
export const counterSchema = z.int().nonnegative();
export const qtySchema = z.int().min(1).max(MAX_QTY);
export const seatNumberSchema = z.int().min(1).max(MAX_SEAT_NUMBER);
