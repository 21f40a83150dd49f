import { MathUtils } from 'three';

/**
 * Angles are relative to the world. A positive roll raises the left side, a positive yaw turns to
 * the left, and a positive lean or pitch tips forwards.
 */
export interface TorsoPose {
    /** Offset of the pelvis from its position when standing upright. */
    x: number;
    y: number;
    z: number;
    leanDeg: number;
    hipRollDeg: number;
    hipYawDeg: number;
    /** Added to the chest's share of `leanDeg`. */
    chestPitchDeg: number;
    chestRollDeg: number;
    chestYawDeg: number;
    headPitchDeg: number;
    headRollDeg: number;
    headYawDeg: number;
}

export interface FootPose {
    /** Position of the ball of the foot. At z = 0 the ankle is level with the upright pelvis. */
    x: number;
    z: number;
    /** Height above the floor; 0 for a planted foot. */
    lift: number;
    /** Positive raises the heel, negative raises the toes. */
    heelDeg: number;
    /** Positive points the toes outwards. */
    turnoutDeg: number;
    /** Direction of the knee relative to the toes; positive is outwards. */
    kneeDeg: number;
}

/** Segment directions are swing coordinates in chest space (see arm-pose.ts), for either arm. */
export interface ArmPose {
    upperArmOutDeg: number;
    upperArmUpDeg: number;
    forearmOutDeg: number;
    forearmUpDeg: number;
    handOutDeg: number;
    handUpDeg: number;
    /** Pronation. With the hand pointing forwards, the palm faces inwards at 0 and down at 90. */
    palmDeg: number;
    /** 1 disables the springs, whose overshoot would push a hand through what it touches. */
    contactWeight: number;
    /** 1 attaches the wrist to the pelvis instead of the chest. */
    hipWeight: number;
}

/** The animated parameters from which the solvers derive every bone. */
export interface BodyPose {
    torso: TorsoPose;
    leftFoot: FootPose;
    rightFoot: FootPose;
    leftArm: ArmPose;
    rightArm: ArmPose;
}

export const UPRIGHT_TORSO: TorsoPose = {
    x: 0,
    y: 0,
    z: 0,
    leanDeg: 0,
    hipRollDeg: 0,
    hipYawDeg: 0,
    chestPitchDeg: 0,
    chestRollDeg: 0,
    chestYawDeg: 0,
    headPitchDeg: 0,
    headRollDeg: 0,
    headYawDeg: 0,
};

export const FLAT_FOOT: FootPose = { x: 0, z: 0, lift: 0, heelDeg: 0, turnoutDeg: 14, kneeDeg: 0 };

export function mapChannels<Channel extends string, Input, Output>(
    channels: Record<Channel, Input>,
    mapValue: (value: Input, channel: Channel) => Output,
): Record<Channel, Output> {
    const result = {} as Record<Channel, Output>;

    for (const channel in channels) {
        result[channel] = mapValue(channels[channel], channel);
    }

    return result;
}

export function blendPoses<Channel extends string>(
    start: Record<Channel, number>,
    end: Record<Channel, number>,
    weight: number,
): Record<Channel, number> {
    return mapChannels(start, (value, channel) => MathUtils.lerp(value, end[channel], weight));
}
