import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { favorites } from './schema';

export function readFavorites(db: Database): Set<string> {
  return new Set(
    db
      .select()
      .from(favorites)
      .all()
      .map((favorite) => favorite.recipeId),
  );
}

export function addFavorite(db: Database, recipeId: string): void {
  db.insert(favorites)
    .values({ recipeId, createdAt: new Date().toISOString() })
    .onConflictDoNothing()
    .run();
}

export function removeFavorite(db: Database, recipeId: string): void {
  db.delete(favorites).where(eq(favorites.recipeId, recipeId)).run();
}
