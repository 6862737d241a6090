import {
  Body,
  Controller,
  Delete,
  Get,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import { type RevisionQuery, revisionQuerySchema } from '../common/revision.js';
import {
  type Category,
  type CategoryCollection,
  categoryCollectionSchema,
  type CategoryRequest,
  categoryRequestSchema,
  categorySchema,
  type ReorderCategoriesRequest,
  reorderCategoriesRequestSchema,
} from './categories.dto.js';
import { CategoriesService } from './categories.service.js';

@Controller('categories')
export class CategoriesController {
  constructor(private readonly categories: CategoriesService) {}

  @Get()
  @Endpoint({ access: ['staff'], response: categoryCollectionSchema })
  listCategories(@CurrentActor() actor: Actor): Promise<CategoryCollection> {
    return this.categories.listCategories(actor);
  }

  @Post()
  @Endpoint({ access: ['staff'], response: categorySchema })
  createCategory(
    @CurrentActor() actor: Actor,
    @Body({ schema: categoryRequestSchema }) request: CategoryRequest,
  ): Promise<Category> {
    return this.categories.createCategory(actor, request);
  }

  @Put('order')
  @Endpoint({ access: ['staff'], response: categoryCollectionSchema })
  reorderCategories(
    @CurrentActor() actor: Actor,
    @Body({ schema: reorderCategoriesRequestSchema })
    request: ReorderCategoriesRequest,
  ): Promise<CategoryCollection> {
    return this.categories.reorderCategories(actor, request);
  }

  @Put(':id')
  @Endpoint({ access: ['staff'], response: categorySchema })
  updateCategory(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: categoryRequestSchema }) request: CategoryRequest,
    @Query({ schema: revisionQuerySchema }) { revision }: RevisionQuery,
  ): Promise<Category> {
    return this.categories.updateCategory(actor, id, request, revision);
  }

  @Delete(':id')
  @Endpoint({ access: ['staff'] })
  deleteCategory(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.categories.deleteCategory(actor, id);
  }
}
