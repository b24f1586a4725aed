import { searchApi } from "@futsal/core";
import { route } from "../platform";
import { offerAlternatives } from "./alternatives";
import { addFavourite, removeFavourite } from "./favourites";
import { listAreas, placePins, type SearchContext, searchVenues, suggest } from "./service";

export const searchRoutes = (context: SearchContext) => [
  route(searchApi.venues, ({ viewer, query }) => searchVenues(context, viewer, query)),
  route(searchApi.pins, ({ query }) => placePins(context, query)),
  route(searchApi.suggestions, ({ query }) => suggest(context, query)),
  route(searchApi.areas, ({ query }) => listAreas(context, query)),
  route(searchApi.alternatives, ({ query }) => offerAlternatives(context, query)),

  route(searchApi.addFavourite, ({ viewer, params }) =>
    addFavourite(context.db, viewer, params.id),
  ),
  route(searchApi.removeFavourite, ({ viewer, params }) =>
    removeFavourite(context.db, viewer, params.id),
  ),
];
