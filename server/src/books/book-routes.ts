import { Book, BookEdit, BookList, BookPageParams, IdParams, NewBook, NewBookPage } from '@homework/core';
import { type Api, NO_CONTENT } from '../http/api';
import { addPage, removePage } from './book-pages';
import { createBook, deleteBook, editBook } from './books';
import { findBook, findBookIds, findBooks } from './find-books';

export function bookRoutes(api: Api): void {
  const response = { 200: Book };

  api.get('/books', { schema: { response: { 200: BookList } } }, async ({ caller }) => ({
    items: await findBooks(caller, await findBookIds(caller)),
  }));

  api.get('/books/:id', { schema: { params: IdParams, response } }, ({ caller, params }) =>
    findBook(caller, params.id),
  );

  api.post('/books', { schema: { body: NewBook, response } }, ({ caller, body }) =>
    caller.write((tx) => createBook(tx, body)),
  );

  api.patch(
    '/books/:id',
    { schema: { params: IdParams, body: BookEdit, response } },
    ({ caller, params, body }) => caller.write((tx) => editBook(tx, params.id, body)),
  );

  api.delete(
    '/books/:id',
    { schema: { params: IdParams, response: NO_CONTENT } },
    async ({ caller, params }, reply) => {
      await caller.write((tx) => deleteBook(tx, params.id));
      return reply.code(204).send();
    },
  );

  api.post(
    '/books/:id/pages',
    { schema: { params: IdParams, body: NewBookPage, response } },
    ({ caller, params, body }) => caller.write((tx) => addPage(tx, params.id, body)),
  );

  api.delete(
    '/books/:id/pages/:pageId',
    { schema: { params: BookPageParams, response } },
    ({ caller, params }) => caller.write((tx) => removePage(tx, params.id, params.pageId)),
  );
}
