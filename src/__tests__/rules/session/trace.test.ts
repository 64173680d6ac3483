import { EXERCISES } from '../../../data/exercises';
import { getExercisePhases } from '../../../rules/catalog';
import { getSideLength, getTracePoint, TRACE_GEOMETRY } from '../../../rules/session/trace';

describe.each([EXERCISES.traceSquare, EXERCISES.traceTriangle, EXERCISES.traceCircle])(
  '$title',
  (exercise) => {
    const geometry = TRACE_GEOMETRY[exercise.traceShape];

    it('has one side per phase', () => {
      expect(getExercisePhases(exercise, [])).toHaveLength(geometry.sideCount);
    });

    it('rises on the inhale', () => {
      expect(getTracePoint(geometry, 1).y).toBeLessThan(getTracePoint(geometry, 0).y - 1);
    });

    it('moves at an even speed, with no jump between sides or cycles', () => {
      for (let step = 0; step < 500; step += 1) {
        const from = getTracePoint(geometry, step / 100);
        const to = getTracePoint(geometry, (step + 1) / 100);

        expect(Math.hypot(to.x - from.x, to.y - from.y)).toBeCloseTo(
          getSideLength(geometry) / 100,
          3,
        );
      }
    });
  },
);
