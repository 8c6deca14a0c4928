import { CATALOG_MODELS, findCatalogModel } from './catalog';

it('has 62 models with distinct ids', () => {
  expect(new Set(CATALOG_MODELS.map((model) => model.id)).size).toBe(62);
});

it('finds a model by id', () => {
  expect(findCatalogModel('seat-mo-125')).toMatchObject({ maker: 'SEAT MÓ', model: '125' });
});
