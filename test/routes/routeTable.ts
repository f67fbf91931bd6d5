import { getSuccessBody } from '../support/apiClient';
import { createJpeg, createUploadForm, uploadPhoto } from '../support/images';
import {
  GROUP_ID,
  LISTING_DETAILS,
  messageSeller,
  postListing,
  postThread,
} from '../support/social';
import { createEventChange } from '../support/syncRequests';

const MULTIPART_ROUTES = ['POST /photos', 'POST /listings/:id/photo'];
const JPEG = await createJpeg();

/** Collects the HTTP routes from the router, so that none can be missed. */
export function createRouteCollector() {
  const routes = [];
  return {
    routes,
    extendApp(app) {
      app.addHook('onRoute', ({ method, url, schema = {}, config }) => {
        if (['HEAD', 'OPTIONS'].includes(method) || url === '/ws') return;
        routes.push({
          name: `${method} ${url}`,
          method,
          url,
          schema,
          isPublic: Boolean(config?.isPublic),
        });
      });
    },
  };
}

/** Gives a family one resource of each kind that a URL can name. */
export async function createResources(server, { owner, carer, baby }) {
  const listing = await postListing(carer);
  const idsByCollection = {
    babies: baby.id,
    members: carer.id,
    users: carer.id,
    groups: GROUP_ID,
    photos: getSuccessBody(await uploadPhoto(carer, baby)).id,
    posts: (await postThread(carer)).id,
    listings: (await postListing(owner)).id,
    conversations: (await messageSeller(owner, listing)).split('/').pop(),
  };
  const valuesByField = {
    ...baby,
    ...LISTING_DETAILS,
    id: crypto.randomUUID(),
    babyId: baby.id,
    email: owner.email,
    refreshToken: owner.session.refreshToken,
    language: 'en',
    changes: [createEventChange({ note: 'note', amountMl: 10 })],
    text: 'She wakes up at night',
    focus: 'sleep',
    food: 'egg',
    body: 'A message',
    status: 'sold',
    enabled: true,
  };
  return { owner, carer, baby, idsByCollection, valuesByField };
}

function createSampleFields(schema, valuesByField) {
  const fallbackValues = [
    undefined,
    0,
    'text',
    '123456',
    'ABCD2345',
    new Date().toISOString(),
    '2026-01-01',
  ];
  return Object.fromEntries(
    Object.entries(schema?.shape ?? {}).map(([field, fieldSchema]) => {
      const candidates =
        field in valuesByField ? [valuesByField[field], ...fallbackValues] : fallbackValues;
      return [
        field,
        [...candidates, ...(fieldSchema.options ?? [])].find(
          (value) => fieldSchema.safeParse(value).success,
        ),
      ];
    }),
  );
}

/** Builds `{ params, query, body }` for `route` from the ids and values of `resources`. */
export function createSampleInput({ name, url, schema }, { idsByCollection, valuesByField }) {
  const params = [...url.matchAll(/([^/]+)\/:(\w+)/g)].map(([, collection, param]) => [
    param,
    idsByCollection[collection] ?? 'unknown',
  ]);
  const formFields = {
    babyId: valuesByField.babyId,
    id: valuesByField.id,
    caption: 'caption',
    takenAt: undefined,
  };
  return {
    params: Object.fromEntries(params),
    query: createSampleFields(schema.querystring, valuesByField),
    body: MULTIPART_ROUTES.includes(name)
      ? formFields
      : schema.body && createSampleFields(schema.body, valuesByField),
  };
}

const toText = (value) =>
  (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();
const toTextFields = (fields) =>
  Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([field, value]) => [field, toText(value)]),
  );

export function callRoute(api, { name, method, url }, { params, query, body }) {
  const path = url.replace(/:(\w+)/g, (_match, param) => encodeURIComponent(toText(params[param])));
  const isForm = MULTIPART_ROUTES.includes(name) && body?.constructor === Object;
  return api.sendRequest(
    method,
    `${path}?${new URLSearchParams(toTextFields(query))}`,
    isForm ? createUploadForm(JPEG, toTextFields(body)) : body,
  );
}
