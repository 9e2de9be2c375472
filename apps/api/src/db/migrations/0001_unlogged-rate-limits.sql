-- Every request writes a count, and none is worth waiting for the disk. A crash resets them.
ALTER TABLE "rate_limits" SET UNLOGGED;
